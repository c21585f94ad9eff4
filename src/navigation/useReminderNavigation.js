import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { selectProject } from '../store/projects/projectSelectors';

/** Opens the project of a tapped reminder. Returns the onReady handler of the navigation container. */
export function useReminderNavigation(navigationRef) {
  const store = useStore();
  const { notifications } = useServices();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return notifications.addProjectOpenListener(projectId => {
      if (selectProject(store.getState(), projectId)) {
        navigationRef.navigate('ProjectDetail', { projectId });
      }
    });
  }, [isReady, navigationRef, notifications, store]);

  return () => setIsReady(true);
}
