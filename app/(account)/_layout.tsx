import { GroupLayout } from '../../src/features/shell/GroupLayout';

export default function AccountLayout() {
  return <GroupLayout firstRouteName="libraries" />;
}
