import ScrollContent from '../../../components/ScrollContent';
import { useProgress } from '../../../hooks/useCatalog';
import { layout } from '../../../styles/layout';
import ClosestPrefectures from './ClosestPrefectures';
import JapanMapSection from './JapanMapSection';
import MonthlyChart from './MonthlyChart';
import NationalSummary from './NationalSummary';
import Rankings from './Rankings';

export default function ProgressTab() {
  const progress = useProgress();
  return (
    <ScrollContent contentStyle={layout.tabContent}>
      <NationalSummary progress={progress} />
      <JapanMapSection progress={progress} />
      <ClosestPrefectures prefectures={progress.prefectures} />
      <MonthlyChart />
      <Rankings prefectures={progress.prefectures} />
    </ScrollContent>
  );
}
