const { withMainActivity } = require('expo/config-plugins');

const BUNDLE_IMPORT = 'import android.os.Bundle\n';
const SUPER_ON_CREATE = '    super.onCreate(null)\n';
const CLASS_START = 'class MainActivity : ReactActivity() {\n';

const INTENT_IMPORT = 'import android.content.Intent\n';

const LAUNCH_INTENT_STATEMENTS = `    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    val isRedelivered = isFromRecents || savedInstanceState != null
    setIntent(if (isRedelivered) Intent(Intent.ACTION_MAIN) else convertViewToSend(intent))
`;

const INTENT_METHODS = `  override fun onNewIntent(intent: Intent) {
    super.onNewIntent(convertViewToSend(intent))
  }

  private fun convertViewToSend(intent: Intent): Intent {
    if (intent.action != Intent.ACTION_VIEW || intent.scheme != "content") return intent
    return Intent(Intent.ACTION_SEND)
      .setType("application/pdf")
      .putExtra(Intent.EXTRA_STREAM, intent.data)
  }

`;

/**
 * Changes how the Android activity receives a PDF from another app:
 *
 * - "Open with" becomes a share, so that expo-sharing copies the file. It streams the content and
 *   sanitizes the sender's display name. expo-file-system does neither: it copies 0 bytes from a
 *   piped provider, and a display name that contains "../" escapes the destination directory.
 * - Android redelivers the launch intent when it restores the activity. That intent is dropped,
 *   because it would import the same PDF again.
 */
module.exports = function withIncomingIntents(config) {
  return withMainActivity(config, (modConfig) => {
    let source = modConfig.modResults.contents;
    if (source.includes(INTENT_METHODS)) return modConfig;

    source = replaceLine(source, BUNDLE_IMPORT, INTENT_IMPORT + BUNDLE_IMPORT);
    source = replaceLine(source, CLASS_START, CLASS_START + INTENT_METHODS);
    source = replaceLine(source, SUPER_ON_CREATE, LAUNCH_INTENT_STATEMENTS + SUPER_ON_CREATE);
    modConfig.modResults.contents = source;
    return modConfig;
  });
};

function replaceLine(source, line, replacement) {
  if (!source.includes(line)) throw new Error(`MainActivity.kt has no line "${line.trim()}"`);
  return source.replace(line, replacement);
}
