// In one process, the emulator names the function over a pipe and then sends the request over HTTP.
// On a kept-alive connection the request can overtake the name, and run the previous function.
const http = require('node:http');

http.globalAgent = new http.Agent({ keepAlive: false });
