interface Resource {
  readonly close: () => Promise<void>;
}

/** Closes its resources in reverse order, like `AsyncDisposableStack`, which Node 20 lacks. */
export interface ResourceStack extends Resource {
  readonly add: <Added extends Resource>(resource: Added) => Added;
}

export function createResourceStack(): ResourceStack {
  const resources: Resource[] = [];

  function add<Added extends Resource>(resource: Added): Added {
    resources.unshift(resource);
    return resource;
  }

  async function close(): Promise<void> {
    for (const resource of resources.splice(0)) await resource.close();
  }

  return { add, close };
}
