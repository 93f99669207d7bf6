import { ActionTiles } from '../../components/home/ActionTiles';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HomeSummary } from '../../components/home/HomeSummary';
import { HomeNoteBar } from '../../components/notes/HomeNoteBar';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';

/** Reads no query itself, so that a save re-renders only the parts that show figures. */
export function HomeScreen() {
  return (
    <Screen>
      <HomeHeader />
      <ScrollBody>
        <ActionTiles />
        <HomeNoteBar />
        <HomeSummary />
      </ScrollBody>
    </Screen>
  );
}
