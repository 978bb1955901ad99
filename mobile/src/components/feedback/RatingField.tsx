import { SURVEY_RATINGS, type SurveyQuestion } from '@vieiro/common/feedback';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SurveyValues } from '../../lib/feedback/formSchemas';
import { defineStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';

interface RatingFieldProps {
  control: Control<SurveyValues>;
  question: SurveyQuestion;
}

export function RatingField({ control, question }: RatingFieldProps): ReactNode {
  const { t } = useTranslation('feedback');
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: question });
  const label = t(`survey.questions.${question}`);
  return (
    <Card style={[styles.card, fieldState.error && styles.invalid]}>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.6}>
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.ratings}>
        {SURVEY_RATINGS.map((rating) => {
          const isSelected = rating === field.value;
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-checked={isSelected}
              aria-label={t('survey.rating', { rating })}
              onPress={() => field.onChange(rating)}
              style={[styles.rating, isSelected && styles.selected]}
            >
              <AppText variant="figure" color={isSelected ? 'onAccent' : 'text'}>
                {rating}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {fieldState.error && (
        <AppText variant="secondary" color="danger">
          {fieldState.error.message}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { gap: SPACING.md },
  invalid: { borderColor: colors.danger },
  ratings: { flexDirection: 'row', gap: SPACING.sm },
  rating: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.accent },
}));
