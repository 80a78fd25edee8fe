import FlatQueue from "flatqueue";

/** A directed edge between two node indexes. */
export interface Edge {
  from: number;
  to: number;
}

export interface PathQuery<GraphEdge> {
  source: number;
  /** Ends the search once this node is settled. Without it, every reachable node is settled. */
  target?: number;
  /** `Infinity` excludes the edge. */
  getCost: (edge: GraphEdge) => number;
  /** A* heuristic: a lower bound of the cost from `node` to `target`. */
  estimateRemainingCost?: (node: number) => number;
}

/** The last edge of the cheapest path to each node, by node index. */
export type PathTree<GraphEdge> = readonly (GraphEdge | undefined)[];

export function buildPathTree<GraphEdge extends Edge>(
  edgesByNode: readonly (readonly GraphEdge[])[],
  { source, target, getCost, estimateRemainingCost = () => 0 }: PathQuery<GraphEdge>,
): PathTree<GraphEdge> {
  const tree = new Array<GraphEdge | undefined>(edgesByNode.length);
  const costs = new Float64Array(edgesByNode.length).fill(Infinity);
  const settled = new Uint8Array(edgesByNode.length);
  const queue = new FlatQueue<number>();
  costs[source] = 0;

  for (let node: number | undefined = source; node !== undefined; node = queue.pop()) {
    if (node === target) break;
    if (settled[node]) continue;
    settled[node] = 1;
    const nodeCost = costs[node] ?? Infinity;
    for (const edge of edgesByNode[node] ?? []) {
      if (settled[edge.to]) continue;
      const cost = nodeCost + getCost(edge);
      if (cost >= (costs[edge.to] ?? Infinity)) continue;
      costs[edge.to] = cost;
      tree[edge.to] = edge;
      queue.push(edge.to, cost + estimateRemainingCost(edge.to));
    }
  }
  return tree;
}

/** Returns the edges from the tree's source to `target`; empty if `target` was not reached. */
export function tracePath<GraphEdge extends Edge>(
  tree: PathTree<GraphEdge>,
  target: number,
): GraphEdge[] {
  const path: GraphEdge[] = [];
  for (let edge = tree[target]; edge; edge = tree[edge.from]) path.push(edge);
  return path.reverse();
}
