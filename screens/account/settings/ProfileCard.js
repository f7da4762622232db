import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { View } from 'react-native';
import { dateOf } from '#domain/calendar';
import { STAFF_ROLES } from '#domain/accounts/staff';
import { monthAndYear } from '#domain/wording';
import Avatar from '../../../components/Avatar';
import BowlPicture from '../../../components/BowlPicture';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { themedStyles, useTheme } from '../../../context/ThemeContext';
import { useProfile } from '../../../hooks/useProfile';
import { GUTTER, RADIUS } from '../../../utils/theme';
import ProfileSheet from './ProfileSheet';

export default function ProfileCard({ role }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { name, email, createdAt } = useProfile();
  const [editing, setEditing] = useState(false);
  const facts = [STAFF_ROLES[role]?.title, `Joined ${monthAndYear(dateOf(createdAt))}`];

  return (
    <Card flush>
      <LinearGradient
        colors={[colors.saladTint, colors.fruitTint]}
        start={[0.3, 0]}
        end={[1, 0]}
        style={styles.cover}
      >
        <BowlPicture type="fruit" size={112} style={styles.fruit} />
        <BowlPicture type="salad" size={150} style={styles.salad} />
      </LinearGradient>
      <View style={styles.ring}>
        <Avatar name={name} size={64} />
      </View>
      <Row style={styles.words}>
        <Stack gap={1} grow>
          <Text type="title" role="heading" aria-level={2}>
            {name}
          </Text>
          {Boolean(email) && (
            <Text type="smallStrong" numberOfLines={1} ellipsizeMode="middle">
              {email}
            </Text>
          )}
          <Text type="small" color="soft">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Button
          compact
          kind="soft"
          label="Edit"
          aria-label="Edit profile"
          onPress={() => setEditing(true)}
        />
      </Row>
      {editing && <ProfileSheet onClose={() => setEditing(false)} />}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cover: { height: 84, overflow: 'hidden' },
  salad: { position: 'absolute', right: 52, top: 4 },
  fruit: { position: 'absolute', right: -26, top: -40 },
  ring: {
    alignSelf: 'flex-start',
    marginTop: -44,
    marginLeft: GUTTER - 4,
    padding: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  words: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 14 },
}));
