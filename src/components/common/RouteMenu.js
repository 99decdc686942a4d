import { useNavigation } from '@react-navigation/native';
import Card from './Card';
import ListRow from './ListRow';
import Section from './Section';

/** A titled card of rows that each open a screen: a ListRow's props with `route` and `params`. */
const RouteMenu = ({ title, rows }) => {
  const navigation = useNavigation();
  return (
    <Section title={title} gap={8}>
      <Card flush>
        {rows.filter(Boolean).map(({ route, params, ...row }) => (
          <ListRow key={row.title} onPress={() => navigation.navigate(route, params)} {...row} />
        ))}
      </Card>
    </Section>
  );
};

export default RouteMenu;
