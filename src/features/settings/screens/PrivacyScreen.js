import Bug from 'lucide-react-native/icons/bug';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { DetailHeader, Screen } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { TopicList } from '../components/TopicList';

const TOPICS = [
  {
    icon: ShieldCheck,
    color: colors.green,
    title: 'Your data is yours',
    text: 'Your health data is never sold or used for advertising. It is stored on this phone and in your account, so that your other phones have it too.',
  },
  {
    icon: ScanEye,
    color: colors.teal,
    title: 'Form check stays on this phone',
    text: 'No video or body position is stored or sent. Only the rep count and range of motion are saved with your set.',
  },
  {
    icon: Sparkles,
    color: colors.violet,
    title: 'What the AI features receive',
    text: 'The designer gets your goal, experience, equipment and wishes. A meal estimate gets that photo. The AI coach gets your messages and a summary of your training, readiness, food and weight. None of them gets your name or e-mail, and none replaces medical or physiotherapy advice.',
  },
  {
    icon: Users,
    color: colors.blue,
    title: 'What a coach sees',
    text: 'After you accept an invite: your name, workouts, program, readiness, messages and weekly check-ins. Never your meals, assessments, supplements or AI chat. Ending the link ends their access.',
  },
  {
    icon: Bug,
    color: colors.amber,
    title: 'Crash reports',
    text: "A report says where the app failed and on which kind of phone. It has no health data or photos, and doesn't identify you.",
  },
  {
    icon: Trash,
    color: colors.red,
    title: 'Leaving',
    text: 'You can export everything at any time. Deleting your account removes all records and photos within 30 days.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen header={<DetailHeader title="Privacy" />}>
      <TopicList topics={TOPICS} />
    </Screen>
  );
}
