import { useMe } from '../../../hooks/useMe';
import { taskWords, type TaskWords } from './taskWords';

export function useTaskWords(): TaskWords {
  return taskWords(useMe().id);
}
