import {AppText} from './AppText';
import {Card} from './Card';

interface TextCardProps {
  label: string;
  text: string;
}

export function TextCard({label, text}: TextCardProps) {
  return (
    <Card className="gap-0.5">
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      <AppText selectable>{text}</AppText>
    </Card>
  );
}
