import { Header, NotFoundState, Screen } from '../../components';

export function NotFoundScreen() {
  return (
    <Screen header={<Header title="Baithak" hasBackButton />}>
      <NotFoundState
        title="Page not found"
        message="This link does not lead anywhere in Baithak."
      />
    </Screen>
  );
}
