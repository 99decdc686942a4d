import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatPhone } from '../../rules/phone';
import Icon from '../../src/components/common/Icon';
import Text from '../../src/components/common/Text';
import { http } from '../../src/services/http';
import { useSession } from '../../src/stores/session';
import { colors, radius, shadow } from '../../src/theme';

const POLL_MS = 1000;

const asBanner = {
  text: ({ phone, code }) => ({
    icon: 'message-text',
    title: `Dev SMS to ${formatPhone(phone)}`,
    body: `${code} is your Pakka code`,
    shownMs: 60_000,
  }),
  push: ({ title, body }) => ({
    icon: 'bell-outline',
    title: `Dev push: ${title}`,
    body,
    shownMs: 5000,
  }),
};

/** Shows what the SMS and push stand-ins were given, as a phone would. */
const StandInOverlay = () => {
  const userId = useSession((session) => session.userId);
  const { top } = useSafeAreaInsets();
  const [banner, setBanner] = useState(null);

  useEffect(() => {
    let seen;
    const poll = async () => {
      const latest = await http.get('/dev/latest', { params: { userId } }).catch(() => seen);
      for (const [kind, describe] of Object.entries(asBanner)) {
        if (seen && latest[kind].count > seen[kind].count) setBanner(describe(latest[kind]));
      }
      seen = latest;
    };
    poll();
    const timer = setInterval(poll, POLL_MS);
    return () => {
      clearInterval(timer);
      setBanner(null);
    };
  }, [userId]);

  useEffect(() => {
    const timer = banner && setTimeout(() => setBanner(null), banner.shownMs);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;
  return (
    <View role="status" style={[styles.banner, { top: top + 8 }]}>
      <Icon name={banner.icon} color={colors.brandSoft} />
      <View style={styles.words}>
        <Text variant="meta" color={colors.brandSoft}>
          {banner.title}
        </Text>
        <Text variant="strong" color={colors.white} numberOfLines={2}>
          {banner.body}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    ...shadow,
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: colors.ink,
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    pointerEvents: 'none',
    position: 'absolute',
    width: 320,
  },
  words: { flex: 1 },
});

export default StandInOverlay;
