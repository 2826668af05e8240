const MOST_LISTED = 200;
const MOST_OF_A_CAUSE = 50;

/** Why a row or a cell can't be used. Not an Error: a file may hold a great many, and none needs a stack. */
export class RowProblem {
  constructor(code, details = {}) {
    Object.assign(this, { code, ...details });
  }
}

const byLine = (one, other) => one.line - other.line;

function keepFirst(list, item, most) {
  if (list.push(item) > 2 * most) list.sort(byLine).splice(most);
}

/** Counts problems or changes by cause, and keeps those with the lowest line numbers. It can resume from `state`. */
export function problemList(state = { count: 0, listed: [], causes: {} }) {
  function add(line, problem) {
    const item = { line, ...problem };
    const { code, column } = item;
    const cause = (state.causes[`${code} ${column}`] ??= { code, column, count: 0, items: [] });
    state.count += 1;
    cause.count += 1;
    keepFirst(state.listed, item, MOST_LISTED);
    keepFirst(cause.items, item, MOST_OF_A_CAUSE);
  }

  return {
    state,
    add,

    /** Gives what `read` gives, or lists the RowProblem that it throws and gives undefined. */
    attempt(line, read) {
      try {
        return read();
      } catch (problem) {
        if (!(problem instanceof RowProblem)) throw problem;
        return void add(line, problem);
      }
    },

    listed: () => state.listed.sort(byLine).slice(0, MOST_LISTED),

    groups: () =>
      Object.values(state.causes)
        .map((cause) => ({ ...cause, items: cause.items.sort(byLine).slice(0, MOST_OF_A_CAUSE) }))
        .sort((one, other) => byLine(one.items[0], other.items[0])),
  };
}
