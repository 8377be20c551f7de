const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE_DECLARATION = '  override fun onCreate(savedInstanceState: Bundle?) {\n';
const BUNDLE_IMPORT = 'import android.os.Bundle\n';

function createRoutingMethods(url) {
  return `  private fun routePrivacyIntent(intent: Intent) {
    val isPrivacyIntent = intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
      intent.action == "android.intent.action.VIEW_PERMISSION_USAGE"
    // The app switcher repeats the intent that started the task.
    val isRepeated = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isPrivacyIntent && !isRepeated) {
      intent.setAction(Intent.ACTION_VIEW)
      intent.setData(Uri.parse("${url}"))
    }
  }

  override fun onNewIntent(intent: Intent) {
    routePrivacyIntent(intent)
    super.onNewIntent(intent)
  }

`;
}

function replaceLine(source, line, replacement) {
  if (!source.includes(line)) throw new Error(`MainActivity.kt lacks line=${line.trim()}`);
  return source.replace(line, replacement);
}

/**
 * Health Connect's privacy link starts the main activity with an action and no URL, which
 * JavaScript cannot see. This plugin makes the activity turn that intent into a link to `url`.
 */
module.exports = function withHealthPrivacyLink(config, { url }) {
  return withMainActivity(config, (activityConfig) => {
    const activity = activityConfig.modResults;
    if (activity.contents.includes('routePrivacyIntent')) return activityConfig;
    activity.contents = replaceLine(
      activity.contents,
      BUNDLE_IMPORT,
      `import android.content.Intent\nimport android.net.Uri\n${BUNDLE_IMPORT}`,
    );
    activity.contents = replaceLine(
      activity.contents,
      ON_CREATE_DECLARATION,
      `${createRoutingMethods(url)}${ON_CREATE_DECLARATION}    routePrivacyIntent(intent)\n`,
    );
    return activityConfig;
  });
};
