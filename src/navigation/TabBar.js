import { StyleSheet, View } from 'react-native';
import CountBubble from '../components/common/CountBubble';
import Icon from '../components/common/Icon';
import Text from '../components/common/Text';
import Touchable from '../components/common/Touchable';
import { useUnreadTotal } from '../hooks/chat';
import { colors, column, radius } from '../theme';

const TabBar = ({ tabs, state, navigation, insets }) => {
  const unread = useUnreadTotal();

  const open = ({ key, name }) => {
    // The list of a tab that is already open hears this, and goes to its top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: true });
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, title = name, icon }, index) => {
        const isOpen = index === state.index;
        const color = isOpen ? colors.action : colors.secondary;
        const count = name === 'Chats' ? unread : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isOpen}
            aria-label={count > 0 ? `${title}, ${count} unread` : title}
            onPress={() => open(state.routes[index])}
            style={styles.tab}
          >
            <View style={[styles.mark, isOpen && styles.openMark]}>
              <Icon name={isOpen ? icon : `${icon}-outline`} size={24} color={color} />
              <CountBubble count={count} style={styles.count} />
            </View>
            <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    ...column,
    backgroundColor: colors.white,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
  },
  tab: { alignItems: 'center', flex: 1, gap: 1, paddingVertical: 6 },
  mark: {
    alignItems: 'center',
    backgroundColor: colors.white,
    borderRadius: radius.pill,
    paddingVertical: 3,
    width: 54,
  },
  openMark: { backgroundColor: colors.brandSoft },
  count: { left: 30, position: 'absolute', top: -3 },
});

export default TabBar;
