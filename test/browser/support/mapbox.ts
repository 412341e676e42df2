export const MAPBOX_TOKEN = `pk.${btoa('{"u":"test","a":"test"}')}.test`;

const STYLE = {
  version: 8,
  sources: {
    sea: { type: 'vector', tiles: ['https://api.mapbox.com/v4/sea/{z}/{x}/{y}.vector.pbf'] },
  },
  layers: [
    { id: 'ground', type: 'background', paint: { 'background-color': 'lightblue' } },
    { id: 'water', type: 'fill', source: 'sea', 'source-layer': 'water' },
  ],
};

/** Answers for Mapbox with a plain style and empty tiles, and gives the list of its requests. */
export async function answerMapbox(page, { failing } = {}) {
  const requests = [];
  await page.context().route(/^https:\/\/[\w.]+\.mapbox\.com\//, route => {
    const url = route.request().url();
    requests.push(route.request());
    if (failing && url.includes(failing)) return route.abort();
    return route.fulfill(url.includes('/styles/') ? { json: STYLE } : { body: '' });
  });
  return requests;
}
