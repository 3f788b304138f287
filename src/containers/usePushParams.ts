import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { Platform } from 'react-native';

/** Like `setParams` on a tab, but in a browser it adds a history entry, so that Back restores the old params. */
export function usePushParams<Params extends object>(): (params: Params) => void {
  const navigation = useNavigation();
  const { key } = useRoute();

  return (params) => {
    if (Platform.OS !== 'web') return navigation.dispatch(CommonActions.setParams(params));
    // The tab router's "fullHistory" restores an entry's params, but adds an entry only when the tab changes.
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        routes: state.routes.map((route) => (route.key === key ? { key, name: route.name, params } : route)),
        history: [...(state.history ?? []), { type: 'route', key, params }],
      }),
    );
  };
}
