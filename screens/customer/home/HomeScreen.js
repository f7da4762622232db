import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import { useBook } from '../../../hooks/useBook';
import { useLatestPass } from '../../../hooks/usePasses';
import HomeHeader from './HomeHeader';
import HomeSkeleton from './HomeSkeleton';
import NoPassYet from './NoPassYet';
import Overview from './Overview';

export default function HomeScreen() {
  const queries = [useBook(), useLatestPass()];
  return (
    <Screen header={<HomeHeader />}>
      <Loaded queries={queries} skeleton={<HomeSkeleton />}>
        {({ book, world }, latestPass) => {
          // Someone back after months is offered the pass they last had.
          const passes = book.passes.length || !latestPass ? book.passes : [latestPass];
          return passes.length ? (
            <Overview book={{ ...book, passes }} world={world} />
          ) : (
            <NoPassYet />
          );
        }}
      </Loaded>
    </Screen>
  );
}
