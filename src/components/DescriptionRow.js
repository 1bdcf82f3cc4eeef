import { View } from 'react-native';
import { layout } from '../styles/layout';
import AppText from './AppText';
import Icon from './Icon';
import IconBadge from './IconBadge';
import ListRow from './ListRow';
import Spinner from './Spinner';

/** A row with an icon, a title and a description. `children` go at its end. */
export default function DescriptionRow({
  icon,
  title,
  description,
  isBusy = false,
  children,
  ...rowProps
}) {
  return (
    <ListRow aria-busy={isBusy} {...rowProps}>
      <IconBadge name={icon} size={38} borderRadius={11} />
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {description}
        </AppText>
      </View>
      {children}
      {isBusy && <Spinner />}
      {rowProps.onPress && !isBusy && (
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      )}
    </ListRow>
  );
}
