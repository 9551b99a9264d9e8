export { lookUpMaker, lookUpMold } from './lookUp';
export { suggestMolds, suggestPlastics } from './suggest';
