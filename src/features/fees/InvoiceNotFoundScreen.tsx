import { Header, NotFoundState, Screen } from '../../components';

export function InvoiceNotFoundScreen({ title }: { title: string }) {
  return (
    <Screen header={<Header title={title} hasBackButton />}>
      <NotFoundState title="Invoice not found" />
    </Screen>
  );
}
