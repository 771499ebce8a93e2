import { Linter } from 'eslint';

const CONSTRAINT_NAME_PATTERN = '/^(where|orderBy)$/';
const SCOPES = { collection: 'COLLECTION', collectionGroup: 'COLLECTION_GROUP' };

function selectNodes(source, selector) {
  const nodes = [];
  const collect = { create: () => ({ [selector]: (node) => nodes.push(node) }) };
  const messages = new Linter().verify(source, {
    plugins: { local: { rules: { collect } } },
    rules: { 'local/collect': 'error' },
  });
  const syntaxError = messages.find(({ fatal }) => fatal);
  if (syntaxError) throw new SyntaxError(syntaxError.message);
  return nodes;
}

function requireLiteral(node) {
  if (node.type !== 'Literal')
    throw new Error(`The query argument on line ${node.loc.start.line} must be a literal`);
  return node.value;
}

/** `operator` is the comparison of a `where`, or the direction of an `orderBy`. */
function parseConstraint({ arguments: [field, operator] }) {
  return { fieldPath: requireLiteral(field), operator: operator ? requireLiteral(operator) : 'asc' };
}

/** Returns the `collection` or `collectionGroup` call at the start of the chain that ends in `node`. */
function findCollectionCall(node) {
  if (node.callee?.type !== 'MemberExpression') {
    throw new Error(`The query on line ${node.loc.start.line} must be one chain from collection()`);
  }
  return node.callee.property.name in SCOPES ? node : findCollectionCall(node.callee.object);
}

/** Returns `{ collectionGroup, queryScope, constraints }` for each filtered or ordered Admin SDK query in `source`. */
export function listServerQueries(source) {
  const constraintsByCall = new Map();
  for (const node of selectNodes(
    source,
    `CallExpression[callee.property.name=${CONSTRAINT_NAME_PATTERN}]:exit`,
  )) {
    const call = findCollectionCall(node);
    constraintsByCall.set(call, [...(constraintsByCall.get(call) ?? []), parseConstraint(node)]);
  }
  return [...constraintsByCall].map(([call, constraints]) => ({
    collectionGroup: requireLiteral(call.arguments[0]),
    queryScope: SCOPES[call.callee.property.name],
    constraints,
  }));
}

/** Returns the web SDK's constraints in `source`, except those on the document id, which ends every index. */
export function listClientConstraints(source) {
  const selector = `CallExpression[callee.name=${CONSTRAINT_NAME_PATTERN}][arguments.0.callee.name!=documentId]`;
  return selectNodes(source, selector).map(parseConstraint);
}
