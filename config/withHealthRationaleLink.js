const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const ACTIVITY_METHODS = `
  private fun convertHealthRationaleIntent(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("tercet://health-rationale")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    convertHealthRationaleIntent(intent)
    super.onNewIntent(intent)
  }`;

const INSERTIONS = [
  { tag: 'health-rationale-methods', anchor: /class MainActivity/, newSrc: ACTIVITY_METHODS },
  {
    tag: 'health-rationale-launch',
    anchor: /override fun onCreate/,
    newSrc: '    convertHealthRationaleIntent(intent)',
  },
];

/** Config plugin that turns Health Connect's rationale intents, invisible to JavaScript, into a link. */
module.exports = function withHealthRationaleLink(appConfig) {
  return withMainActivity(appConfig, (config) => {
    for (const insertion of INSERTIONS) {
      config.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: config.modResults.contents,
        offset: 1,
        comment: '//',
      }).contents;
    }
    return config;
  });
};
