import type { ComponentProps, ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { createStylesHook, FONT_FAMILIES, Text } from '../../design-system';
import type { GuideLink, TextSpan } from '../../guides/document';
import { useOpenSource } from '../../hooks/use-open-source';
import { useOpenTool } from '../../hooks/use-open-tool';
import { usePushScreen } from '../../hooks/use-push-screen';

function LinkSpan({ link, text }: { link: GuideLink; text: string }): ReactElement {
  const styles = useStyles();
  const openSource = useOpenSource();
  const openTool = useOpenTool();
  const pushScreen = usePushScreen();

  function openLink(): void {
    switch (link.kind) {
      case 'web':
        return openSource(link.url);
      case 'tool':
        return openTool(link.toolId);
      case 'guide':
        return pushScreen('Guide', { guideId: link.guideId });
      case 'tax-calendar':
        return pushScreen('TaxCalendar', undefined);
    }
  }

  return (
    <NativeText role="link" onPress={openLink} style={[styles.strong, styles.link]}>
      {text}
    </NativeText>
  );
}

/** Nested native `Text` elements inherit the scaled size of the outer one. */
export function RichText({
  spans,
  ...textProps
}: { spans: TextSpan[] } & ComponentProps<typeof Text>): ReactElement {
  const styles = useStyles();
  return (
    <Text variant="reading" {...textProps}>
      {spans.map(({ text, isStrong, link }, index) => {
        if (link) return <LinkSpan key={index} link={link} text={text} />;
        if (!isStrong) return text;
        return (
          <NativeText key={index} style={styles.strong}>
            {text}
          </NativeText>
        );
      })}
    </Text>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strong: { fontFamily: FONT_FAMILIES.semibold },
  link: { color: colors.primary, textDecorationLine: 'underline' },
}));
