import { choose, confirm } from '../../design-system/sheet/prompts';
import { ACTIVE_BAG } from '../../domain/bags';
import { isRetired } from '../../domain/discs';
import { currentData } from '../../hooks/useData';
import { t } from '../../i18n';
import { deleteDiscs, moveDiscs, restoreDiscs } from '../../store/discActions';

// What can be done to discs, the same from a swipe, a selection and Disc Detail.
// Each `run(discs, onDone)` asks what it must, and calls `onDone` once it is saved.

const subjectOf = discs => ({ count: discs.length, name: discs[0].name });
const idsOf = discs => discs.map(disc => disc.id);

/** The places that a disc can be put. With no bag yet, choosing the first one creates it. */
export const placeOptions = bags => [
  ...(bags.length ? bags : [{ id: ACTIVE_BAG, name: t('bags:firstName') }]).map(
    bag => ({ value: bag.id, label: bag.name }),
  ),
  { value: null, label: t('discs:shelf') },
];

async function move(discs, onDone) {
  const { bagId } = discs[0];
  const current = discs.every(disc => disc.bagId === bagId) ? bagId : undefined;
  const to = await choose({
    title: t('discs:move.title', subjectOf(discs)),
    options: placeOptions(currentData().bags),
    value: current,
  });
  if (to !== undefined && to !== current && (await moveDiscs(idsOf(discs), to)))
    onDone?.();
}

const retire = (discs, onDone) =>
  require('./RetireSheet').openRetireSheet({
    title: t('discs:retire.title', subjectOf(discs)),
    ids: idsOf(discs),
    onDone,
  });

async function restore(discs, onDone) {
  if (await restoreDiscs(idsOf(discs))) onDone?.();
}

async function remove(discs, onDone) {
  const isSure = await confirm({
    title: t('discs:confirmDelete.title', subjectOf(discs)),
    body: t('discs:confirmDelete.body', subjectOf(discs)),
    action: t('delete'),
  });
  if (isSure && (await deleteDiscs(idsOf(discs)))) onDone?.();
}

export const MOVE = {
  name: 'move',
  label: t('discs:action.move'),
  icon: 'swap-horizontal',
  run: move,
};
export const RETIRE = {
  name: 'retire',
  label: t('discs:action.retire'),
  icon: 'archive-outline',
  run: retire,
};
export const RESTORE = {
  name: 'restore',
  label: t('discs:action.restore'),
  icon: 'arrow-undo-outline',
  run: restore,
};
export const DELETE = {
  name: 'delete',
  label: t('delete'),
  icon: 'trash-outline',
  run: remove,
  isDanger: true,
};

const [ACTIVE, RETIRED] = [
  [MOVE, RETIRE],
  [RESTORE, DELETE],
];

/** The two commands of a row. */
export const commandsFor = disc => (isRetired(disc) ? RETIRED : ACTIVE);
