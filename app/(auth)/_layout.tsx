import { GroupLayout } from '../../src/features/shell/GroupLayout';

export default function AuthLayout() {
  return <GroupLayout firstRouteName="sign-in" />;
}
