import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Wrench from 'lucide-react-native/icons/wrench';
import Shovel from 'lucide-react-native/icons/shovel';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';

import type { Answer, Question, Topic } from '../../api/types';
import { Card } from '../../components/Card';
import { FadeIn } from '../../components/FadeIn';
import { IconTile } from '../../components/IconTile';
import { IconList, NumberedList } from '../../components/Lists';
import { RichText } from '../../components/RichText';
import { screenStyles } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { getAnswerLabels, SECTION_TITLES } from '../../content/answerLabels';
import { commonStyles } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { toPlainText } from '../../utils/markdown';
import { formatPriceRange } from '../../utils/price';
import { SeverityCard } from './SeverityCard';
import { TopicExtras } from './TopicExtras';

const PROFESSIONAL_ICONS = {
  car: Wrench,
  home: Wrench,
  plants: Shovel,
  pets: Stethoscope,
  sell: Phone,
  cook: Phone,
};

function LikelyCauseCard({ topic, answer }: { topic: Topic; answer: Answer }) {
  const { container, foreground } = useColors().topic[topic];
  const labels = getAnswerLabels(topic);
  return (
    <Card tint={container}>
      <Typography role="heading" variant="overline" color={foreground}>
        {labels.likely}
      </Typography>
      <Typography variant="title">
        {toPlainText(answer.likely.title)}
      </Typography>
      <RichText>{answer.likely.explanation}</RichText>
      {answer.alternatives.length > 0 && (
        <Typography role="heading" variant="overline" color={foreground}>
          {labels.alternatives}
        </Typography>
      )}
      <IconList
        items={answer.alternatives}
        Icon={CornerDownRight}
        iconColor={foreground}
      />
    </Card>
  );
}

export function AnswerSections({
  question,
  answer,
}: {
  question: Question;
  answer: Answer;
}) {
  const tone = useColors().topic[question.topic];
  const { diySteps, callPro, priceRangeEUR } = answer;
  return (
    <FadeIn style={screenStyles.spaced}>
      <LikelyCauseCard topic={question.topic} answer={answer} />
      <SeverityCard question={question} severity={answer.severity} />
      {diySteps.length > 0 && (
        <Card title={SECTION_TITLES.steps}>
          <NumberedList items={diySteps} tone={tone} />
        </Card>
      )}
      {(callPro.who !== '' || callPro.when !== '') && (
        <Card title={SECTION_TITLES.callPro}>
          <View style={commonStyles.topRow}>
            <IconTile Icon={PROFESSIONAL_ICONS[question.topic]} tone={tone} />
            <View style={commonStyles.fill}>
              {callPro.who !== '' && (
                <RichText variant="bodyStrong">{callPro.who}</RichText>
              )}
              {callPro.when !== '' && (
                <RichText isMuted>{callPro.when}</RichText>
              )}
            </View>
          </View>
        </Card>
      )}
      {priceRangeEUR && (
        <Card title={SECTION_TITLES.price}>
          <View style={commonStyles.tightStack}>
            <Typography variant="display">
              {formatPriceRange(priceRangeEUR)}
            </Typography>
            {priceRangeEUR.note !== '' && (
              <RichText variant="caption" isMuted>
                {priceRangeEUR.note}
              </RichText>
            )}
          </View>
        </Card>
      )}
      <TopicExtras question={question} />
    </FadeIn>
  );
}
