import { View } from 'react-native';
import { layout } from '../styles/layout';
import AppText from './AppText';
import IconBadge from './IconBadge';
import ListRow from './ListRow';

/** Names the store of a visit. `children` go at the end of the row. */
export default function StoreCard({ store, subtitle, children, ...rowProps }) {
  return (
    <ListRow {...rowProps}>
      <IconBadge name="cafe" size={46} />
      <View style={layout.fill}>
        <AppText variant="button">{store.name}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {children}
    </ListRow>
  );
}
