import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyListText } from '../../components/common/EmptyListText';
import { OptionRow } from '../../components/common/OptionRow';
import { Sheet } from '../../components/common/Sheet';
import { SheetList } from '../../components/common/SheetList';
import { SheetPage } from '../../components/common/SheetPage';
import { COURT_STATES } from '../../domain/deadlines/holidays';
import { foldText } from '../../domain/text/normalizeText';
import {
  selectSettings,
  settingsChanged,
} from '../../store/settings/settingsSlice';
import { getStateName } from './calculationText';

/** Lists the states whose name contains query, after the state whose postal code it is. */
function searchStates(query) {
  const foldedQuery = foldText(query.trim());
  const isPostalCode = state => foldText(state) === foldedQuery;
  const states = COURT_STATES.filter(
    state =>
      isPostalCode(state) ||
      foldText(getStateName(state)).includes(foldedQuery),
  );
  return sortBy(states, [state => !isPostalCode(state), getStateName]);
}

function CourtStatePage({ onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { courtState } = useSelector(selectSettings);
  const [query, setQuery] = useState('');
  const states = searchStates(query);

  function selectState(state) {
    dispatch(settingsChanged({ courtState: state }));
    onDone();
  }

  function renderState({ item: state }) {
    return (
      <OptionRow
        title={state ? getStateName(state) : t('deadlines.state.none')}
        subtitle={!state && t('deadlines.state.noneDetail')}
        isSelected={state === courtState}
        onPress={() => selectState(state)}
      />
    );
  }

  return (
    <SheetPage title={t('deadlines.fields.state')} isScrollable={false}>
      <SheetList
        search={{
          value: query,
          onChangeText: setQuery,
          placeholder: t('deadlines.state.search'),
        }}
        data={query ? states : uniq([courtState, null, ...states])}
        keyExtractor={String}
        renderItem={renderState}
        ListEmptyComponent={
          <EmptyListText>{t('deadlines.state.noMatch')}</EmptyListText>
        }
      />
    </SheetPage>
  );
}

export function CourtStateSheet({ isOpen, onClose }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <CourtStatePage onDone={onClose} />
    </Sheet>
  );
}
