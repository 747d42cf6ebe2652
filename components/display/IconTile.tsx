import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  foreground: string;
  background: string;
}

export function IconTile({ icon, foreground, background }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon name={icon} size={24} style={{ color: foreground }} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
