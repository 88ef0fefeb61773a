import { StyleSheet, View } from 'react-native';
import { layout } from '../components/Row';
import Toasts from '../components/shell/Toasts';
import { useAppSelector } from '../hooks/store';
import { usePalette } from '../hooks/surroundings';
import { useLifecycle } from '../hooks/useLifecycle';
import LockScreen from '../screens/LockScreen';
import StartupProblemScreen from '../screens/StartupProblemScreen';
import RootStack from './RootStack';

/** Lets the user in once the data is open. The lock hides the screens but keeps what was typed. */
const Gate = () => {
  const ready = useAppSelector(state => state.app.ready);
  const locked = useAppSelector(state => state.app.locked);
  const problem = useAppSelector(state => state.app.problem);
  useLifecycle();
  return (
    <View
      role="main"
      style={[layout.fill, { backgroundColor: usePalette().page }]}
    >
      <View
        aria-hidden={locked}
        collapsable={false}
        style={[layout.fill, locked && styles.hidden]}
      >
        {ready && <RootStack />}
        <Toasts />
      </View>
      {locked && <LockScreen />}
      {problem && <StartupProblemScreen {...problem} />}
    </View>
  );
};

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});

export default Gate;
