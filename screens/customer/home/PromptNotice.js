import Notice from '../../../components/Notice';
import PromptButtons from './PromptButtons';

const LOOKS = {
  cancelled: { icon: 'close-circle', tone: 'warning' },
  unscheduled: { icon: 'calendar' },
  paused: { icon: 'pause-circle', tone: 'info' },
  lapsing: { icon: 'hourglass', tone: 'warning' },
  low: { icon: 'refresh-circle' },
  ended: { icon: 'refresh-circle' },
};

export default function PromptNotice({ prompt }) {
  const { kind, type, title, message } = prompt;
  return (
    <Notice tone={type} title={title} message={message} {...LOOKS[kind]}>
      <PromptButtons prompt={prompt} kind="outline" />
    </Notice>
  );
}
