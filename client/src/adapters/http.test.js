import {http} from './http';

test('creates a client with the given configuration', () => {
  const client = http.createClient({baseURL: 'https://orders.example.com'});
  expect(client.getUri({url: '/sync'})).toBe('https://orders.example.com/sync');
});
