# Two nodes on one PostgreSQL server, for a TLS proxy on this host to balance.
# Settings come from .env; see docs/configuration.md.
x-node: &node
  build: .
  restart: unless-stopped
  read_only: true
  init: true
  stop_grace_period: 30s
  env_file: .env
  environment:
    DATABASE_URL: postgres://tabiji:${POSTGRES_PASSWORD:?set it in .env}@postgres/tabiji
    TRUSTED_PROXIES: '1'
  depends_on:
    postgres:
      condition: service_healthy

services:
  node-1:
    <<: *node
    ports: ['127.0.0.1:3001:3000']
  node-2:
    <<: *node
    ports: ['127.0.0.1:3002:3000']
  postgres:
    image: postgres:15-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: tabiji
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes: ['postgres:/var/lib/postgresql/data']
    healthcheck:
      test: ['CMD', 'pg_isready', '-h', '127.0.0.1', '-U', 'tabiji']
      interval: 5s

volumes:
  postgres:
