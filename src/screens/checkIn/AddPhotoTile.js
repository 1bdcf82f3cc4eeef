import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Spinner from '../../components/Spinner';
import Touchable from '../../components/Touchable';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { layout } from '../../styles/layout';

export default function AddPhotoTile({ icon, label, isBusy = false, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      style={[layout.centered, styles.tile, { borderColor: colors.borderStrong }]}
    >
      {isBusy ? <Spinner /> : <Icon name={icon} size={22} color="accent" />}
      <AppText variant="captionStrong" color="accent" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.photo,
  },
});
