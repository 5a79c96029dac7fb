import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Droplets from 'lucide-react-native/icons/droplets';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { View } from 'react-native';

import type { Question } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconList, NumberedList } from '../../components/Lists';
import { Typography } from '../../components/Typography';
import {
  formatWatering,
  SECTION_TITLES,
  VISIT_VERDICTS,
} from '../../content/answerLabels';
import type { Tone } from '../../theme/colors';
import { commonStyles } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { toPlainText } from '../../utils/markdown';
import { ListingCard } from './ListingCard';

interface HighlightCardProps {
  title: string;
  value: string;
  Icon: LucideIcon;
  tone: Tone;
}

function HighlightCard({ title, value, Icon, tone }: HighlightCardProps) {
  return (
    <Card tint={tone.container} style={commonStyles.row}>
      <View style={[commonStyles.fill, commonStyles.tightStack]}>
        <Typography role="heading" variant="overline" color={tone.foreground}>
          {title}
        </Typography>
        <Typography variant="title">{value}</Typography>
      </View>
      <Icon size={40} color={tone.foreground} />
    </Card>
  );
}

export function TopicExtras({ question }: { question: Question }) {
  const colors = useColors();
  const tone = colors.topic[question.topic];
  if (!question.answer) {
    return null;
  }
  switch (question.topic) {
    case 'car': {
      const { askGarage } = question.answer.extras;
      return (
        askGarage.length > 0 && (
          <Card title={SECTION_TITLES.askGarage}>
            <IconList
              items={askGarage}
              Icon={MessageCircleQuestionMark}
              iconColor={tone.foreground}
            />
          </Card>
        )
      );
    }
    case 'home':
      return null;
    case 'plants': {
      const value = formatWatering(question.answer.extras.waterEveryDays);
      return (
        <HighlightCard
          title={SECTION_TITLES.watering}
          value={value}
          Icon={Droplets}
          tone={tone}
        />
      );
    }
    case 'pets': {
      const { shortLabel, level } =
        VISIT_VERDICTS[question.answer.extras.visit];
      return (
        <HighlightCard
          title={SECTION_TITLES.visit}
          value={shortLabel}
          Icon={Stethoscope}
          tone={colors.severity[level]}
        />
      );
    }
    case 'sell':
      return <ListingCard {...question.answer.extras} />;
    case 'cook':
      return question.answer.extras.recipes.map(
        ({ name, minutes, steps }, index) => (
          <Card
            key={index}
            title={toPlainText(name)}
            accessory={
              <Badge label={`${minutes} min`} Icon={Clock} tone={tone} />
            }
          >
            <NumberedList items={steps} tone={tone} />
          </Card>
        ),
      );
  }
}
