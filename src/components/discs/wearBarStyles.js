import { makeStyles } from '../../design-system/theme';

export const useWearBarStyles = makeStyles(theme => ({
  track: {
    height: 6,
    borderRadius: 3,
    backgroundColor: theme.track,
  },
  fill: { height: 6, borderRadius: 3, backgroundColor: theme.muted },
}));
