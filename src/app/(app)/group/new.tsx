import { GroupEditor } from '@/components/group/GroupEditor';

export default function CreateGroupScreen() {
  return <GroupEditor />;
}
