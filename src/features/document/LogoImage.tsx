import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { dataUriOf, type Picture } from '../../domain/document/logos';
import { t } from '../../i18n/text';
import { lightTheme, radius, space } from '../../ui/theme';

/** On white in either theme, as it will be on paper. */
export function LogoImage({ logo }: { logo: Picture }): ReactNode {
  return (
    <View accessible role="img" aria-label={t('document.logo')} style={styles.paper}>
      <Image source={{ uri: dataUriOf(logo) }} resizeMode="contain" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { padding: space.xs, borderRadius: radius.control, backgroundColor: lightTheme.colors.surface },
  image: { width: 88, height: 52 },
});
