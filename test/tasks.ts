export const taskOf = (op: string, ...operands) => ({ op, operands: operands.map(String) });

export const listOf = (...terms) => taskOf('list', ...terms);
