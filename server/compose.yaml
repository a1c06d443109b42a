name: milepost

x-application: &application
  build: .
  env_file: .env
  environment:
    REDIS_URL: redis://redis:6379
  restart: unless-stopped
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_started

services:
  migrate:
    <<: *application
    command: flask db upgrade
    restart: 'no'
    depends_on: []

  server:
    <<: *application
    ulimits:
      nofile: 65536

  worker:
    <<: *application
    command: celery --app milepost.worker worker --concurrency 2

  scheduler:
    <<: *application
    command: celery --app milepost.worker beat --schedule /home/milepost/schedule

  redis:
    image: redis:7-alpine
    # Rate limit keys hold IP addresses, so nothing is written to disk.
    command: ['redis-server', '--save', '']
    restart: unless-stopped

  proxy:
    image: caddy:2-alpine
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
    ports: ['80:80', '443:443']
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    restart: unless-stopped

volumes:
  certificates:
