import {action, computed, makeObservable, observableRef} from 'mobx';
import {i18n} from '../../locales';
import {readPickedFile} from '../../services/files/deviceFiles';
import {
  countBalanceDifferences,
  importRecords,
  listUpdates,
  planImport,
  summarizePlan,
} from '../../services/spreadsheet/importRecords';
import {MAX_FILE_MEGABYTES} from '../../services/spreadsheet/limits';
import {readRecords} from '../../services/spreadsheet/readRecords';
import {ColumnMapping} from './ColumnMapping';

const PREVIOUS_STEPS = {columns: 'file', preview: 'columns'};

/** Parsing blocks the JavaScript thread, so the spinner has to render first. */
function waitForRender() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** One import, through the steps file, columns, preview, saving and report. */
export class ImportStore {
  step = 'file';
  /** Why the last step failed; the database is then unchanged. */
  error = null;
  fileName = null;
  mapping = null;
  /** The result of `readRecords`. */
  content = null;
  plan = null;
  shouldUpdateBalances = false;
  progress = null;
  report = null;

  constructor(session, entity) {
    this.session = session;
    this.entity = entity;
    makeObservable(this, {
      step: observableRef,
      error: observableRef,
      fileName: observableRef,
      mapping: observableRef,
      plan: observableRef,
      shouldUpdateBalances: observableRef,
      progress: observableRef,
      report: observableRef,
      updates: computed,
      balanceDifferenceCount: computed,
      setState: action,
    });
  }

  get updates() {
    return listUpdates(this.plan, this.shouldUpdateBalances);
  }

  /** The records that the import will write. */
  get entries() {
    return [...this.plan.additions, ...this.updates];
  }

  get summary() {
    return summarizePlan(this.plan, this.updates);
  }

  get balanceDifferenceCount() {
    return countBalanceDifferences(this.plan);
  }

  get hasPreviousStep() {
    return this.step in PREVIOUS_STEPS;
  }

  async pickFile() {
    const file = await this.session.adapters.files.pickFile();
    if (!file) {
      return;
    }
    this.setState({step: 'file', fileName: file.name, error: null});
    try {
      const bytes = await readPickedFile(file, MAX_FILE_MEGABYTES);
      const mapping = new ColumnMapping(this.entity, bytes);
      this.setState({step: 'columns', mapping});
    } catch (error) {
      this.setState({error});
    }
  }

  async createPreview() {
    await waitForRender();
    const content = readRecords(this.mapping);
    const plan = await planImport(this.session.database, this.entity, content);
    this.setState({
      step: 'preview',
      content,
      plan,
      shouldUpdateBalances: false,
    });
  }

  setShouldUpdateBalances(shouldUpdateBalances) {
    this.setState({shouldUpdateBalances});
  }

  async save() {
    this.setState({
      step: 'saving',
      error: null,
      progress: {savedCount: 0, totalCount: this.entries.length},
    });
    try {
      const report = await importRecords(this.session.database, {
        entity: this.entity,
        content: this.content,
        shouldUpdateBalances: this.shouldUpdateBalances,
        defaultUnit: i18n.t('files.import.defaultUnit'),
        onProgress: progress => this.setState({progress}),
      });
      this.setState({step: 'report', report});
    } catch (error) {
      this.setState({step: 'preview', error});
    }
  }

  goBack() {
    this.setState({step: PREVIOUS_STEPS[this.step] ?? this.step, error: null});
  }

  setState(changes) {
    Object.assign(this, changes);
  }
}
