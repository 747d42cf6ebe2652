import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import appConfig from '@/app.json';
import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { Icon, type IconName } from '@/components/display/Icon';
import { Sheet } from '@/components/modals/Sheet';
import { SPACING } from '@/constants/theme';

const NOTES: { icon: IconName; title: string; body: string }[] = [
  {
    icon: 'bookmark-border',
    title: `Version ${appConfig.expo.version}`,
    body: 'Gives a long PDF a table of contents. Your original files are never changed.',
  },
  {
    icon: 'lock-outline',
    title: 'Your documents stay on this device',
    body: 'No account, ads, analytics or uploads. A file leaves only when you share or save it.',
  },
  {
    icon: 'cloud-off',
    title: 'They aren’t in your device’s backups',
    body: 'Export what you want to keep and save it elsewhere before you change devices or remove the app.',
  },
];

export function AboutButton(): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button
        label="About"
        icon="info-outline"
        variant="plain"
        size="small"
        onPress={() => setIsVisible(true)}
      />
      <Sheet isVisible={isVisible} title="About Capitula" onClose={() => setIsVisible(false)}>
        {NOTES.map(({ icon, title, body }) => (
          <View key={title} style={styles.note}>
            <Icon name={icon} color="primary" />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="label" color="textSecondary" style={styles.body}>
                {body}
              </AppText>
            </View>
          </View>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.lg, paddingVertical: SPACING.xs },
  texts: { flex: 1, gap: 2 },
  body: { lineHeight: 19 },
});
