const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// react-native-health-connect routes both actions to MainActivity, and React Native reports only ACTION_VIEW.
const CONVERT_INTENT = `  private fun convertPrivacyIntent(received: android.content.Intent): android.content.Intent =
    when (received.action) {
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE", "android.intent.action.VIEW_PERMISSION_USAGE" ->
        android.content.Intent(android.content.Intent.ACTION_VIEW, android.net.Uri.parse("bluebell://privacy"))
      else -> received
    }

  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(convertPrivacyIntent(intent))
  }`;

const INSERTIONS = [
  { tag: 'privacy-link', anchor: /class MainActivity/, offset: 1, newSrc: CONVERT_INTENT },
  {
    tag: 'privacy-launch',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: '    intent = convertPrivacyIntent(intent)',
  },
];

/** Opens the Privacy screen from the link in Health Connect's permission sheet, as Google Play requires. */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    for (const insertion of INSERTIONS) {
      const src = mod.modResults.contents;
      mod.modResults.contents = CodeGenerator.mergeContents({ ...insertion, src, comment: '//' }).contents;
    }
    return mod;
  });
