#!/usr/bin/env node
const path = require('node:path');
const express = require('express');

const root = path.resolve(
  process.env.APP_DIR ?? path.join(__dirname, '../dist'),
);

const server = express()
  .use(express.static(root))
  .use((request, response) => response.sendFile('index.html', { root }))
  .listen(process.env.PORT ?? 4310, '127.0.0.1', () => {
    console.log(`EV Telemetry: http://127.0.0.1:${server.address().port}`);
  });
