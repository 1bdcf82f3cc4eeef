import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useLocale } from '../hooks/useLocale';
import IconButton from './IconButton';

const ICONS = { menu: 'menu', back: 'chevron-back', close: 'close' };

/** `type` is `menu`, `back` or `close`. */
export default function NavigationButton({ type, ...buttonProps }) {
  const { t } = useLocale();
  const navigation = useNavigation();

  function handlePress() {
    Keyboard.dismiss();
    if (type === 'menu') navigation.openDrawer();
    else navigation.goBack();
  }

  return (
    <IconButton
      icon={ICONS[type]}
      label={t(`common.${type}`)}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
