import Screen from '../../../components/Screen';

export default function AnnouncementsScreen() {
  return <Screen title="Announcements" />;
}
