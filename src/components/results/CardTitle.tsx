import { AppText } from '../ui';

interface Props {
  title: string;
}

export function CardTitle({ title }: Props) {
  return (
    <AppText role="heading" variant="overline" tone="neutral">
      {title}
    </AppText>
  );
}
