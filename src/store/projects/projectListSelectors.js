import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash-es/groupBy';
import { groupProjects } from '../../domain/projects/projectGroups';
import { selectToday } from '../device/deviceSlice';
import { selectProjects } from './projectSelectors';

const NO_PROJECTS = [];

/** The groups of the Projects list. They depend on no entry, so logging time never sorts again. */
export const selectProjectGroups = createSelector(
  [selectProjects, selectToday],
  groupProjects,
);

const selectProjectsByClientId = createSelector([selectProjects], projects =>
  groupBy(projects, 'clientId'),
);

/** A client's open and closed projects, by name. */
export const selectClientProjects = (state, clientId) =>
  selectProjectsByClientId(state)[clientId] ?? NO_PROJECTS;

/** (state, clientId): the groups of the Projects list, for one client. */
export const selectClientProjectGroups = createSelector(
  [selectClientProjects, selectToday],
  groupProjects,
);
