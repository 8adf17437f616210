import { defineScenes } from '../support/scenes';

defineScenes('home', {
  'first-launch': ({ app }) => app.launch(),
});
