import { Drawer } from 'expo-router/drawer';
import { StyleSheet } from 'react-native';

import { DrawerMenu } from '@/components/home/DrawerMenu';
import { colors } from '@/constants/theme';

export default function DrawerLayout() {
  return (
    <Drawer
      drawerContent={({ navigation }) => <DrawerMenu navigation={navigation} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: 'Close menu',
      }}
    />
  );
}

const styles = StyleSheet.create({
  drawer: {
    width: '80%',
    backgroundColor: colors.background,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
});
