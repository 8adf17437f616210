import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { getToolTitle } from '../../calculators/engine/tool-text';
import { BreakdownRow } from '../../components/result/BreakdownRow';
import { Button, Card, createStylesHook, HeadlineAmount, SPACING, Text } from '../../design-system';
import type { ExampleBlock } from '../../guides/document';
import { useOpenTool } from '../../hooks/use-open-tool';
import { translate } from '../../i18n';

/** A calculator's real result for the guide's inputs, and a button that opens it with them. */
export function ExampleCard({ toolId, inputs, view }: ExampleBlock): ReactElement {
  const styles = useStyles();
  const openTool = useOpenTool();
  return (
    <Card style={styles.card}>
      <View accessible style={styles.headline}>
        <Text variant="label" color="textSecondary">
          {view.headline.label}
        </Text>
        <HeadlineAmount variant="figure" color="primary">
          {view.headline.value}
        </HeadlineAmount>
      </View>
      <View style={styles.breakdown}>
        {view.sections.map(({ title, lines, total }, sectionIndex) => (
          <Fragment key={sectionIndex}>
            {title !== undefined && (
              <Text variant="label" color="textSecondary" style={styles.sectionTitle}>
                {title}
              </Text>
            )}
            {lines.map((line, index) => (
              <BreakdownRow key={index} {...line} />
            ))}
            {total && <BreakdownRow isTotal {...total} />}
          </Fragment>
        ))}
        <Button
          variant="secondary"
          icon="calculator-outline"
          label={translate('learn.tryExample')}
          aria-label={translate('learn.tryExampleIn', { title: getToolTitle(toolId) })}
          onPress={() => openTool(toolId, inputs)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: 0, overflow: 'hidden' },
  headline: { gap: 2, padding: SPACING.lg, backgroundColor: colors.primaryContainer },
  breakdown: { padding: SPACING.lg, paddingTop: SPACING.sm },
  sectionTitle: { paddingTop: SPACING.md, paddingBottom: 2 },
  button: { marginTop: SPACING.md },
}));
