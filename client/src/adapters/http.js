import axios from 'axios';

export const http = {
  createClient: axiosConfig => axios.create(axiosConfig),
};
