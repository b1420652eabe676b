import { useDispatch } from 'react-redux';
import { baseApi, TAGS } from '@/api/baseApi';
import { foodEntriesApi } from '@/api/foodEntries';
import { getWeekStart } from '@/domain/dates';
import { sumNutrients } from '@/domain/food';
import { useUntrackedWrite } from '@/shared/hooks/useUntrackedWrite';
import { useConfirmLogged } from './useConfirmLogged';

function addToCachedIntake(date, food) {
  const { kcal, proteinG } = sumNutrients([food]);
  return baseApi.util.updateQueryData('getWeekDays', { weekStart: getWeekStart(date) }, (days) => {
    const day = days.find((weekDay) => weekDay.date === date);
    day.intake ??= { kcal: 0, proteinG: 0 };
    day.intake.kcal += kcal;
    day.intake.proteinG += proteinG;
  });
}

/**
 * Returns `logUsualFood(food)`. The intake on `date` is updated optimistically, and is read again
 * from the database whether the write succeeds or fails.
 */
export function useLogUsualFood(date) {
  const dispatch = useDispatch();
  const logFood = useUntrackedWrite(foodEntriesApi.endpoints.logFood);
  const confirmLogged = useConfirmLogged();

  return async function logUsualFood(food) {
    dispatch(addToCachedIntake(date, food));
    const { id: foodId, meal, servings } = food;
    const { data } = await logFood({ foodId, date, meal, servings });
    if (data) {
      confirmLogged(data.entries);
    } else {
      dispatch(baseApi.util.invalidateTags([TAGS.foodEntries]));
    }
  };
}
