# One machine: Lacre on SQLite and disk, behind Caddy, which obtains the TLS certificate.
# Settings go in .env beside this file. See docs/deploying.md.
services:
  lacre:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    read_only: true
    tmpfs: [/tmp]
    cap_drop: [ALL]
    env_file: .env
    environment:
      LACRE_DATA_DIR: /data
      LACRE_HOST: 0.0.0.0
      LACRE_PORT: 4151
      LACRE_TRUSTED_PROXIES: 172.31.51.0/24
    volumes:
      - data:/data
      - backups:/backups
    healthcheck:
      test:
        - CMD
        - node
        - --eval
        - "fetch('http://127.0.0.1:4151/health').then(({ ok }) => process.exit(ok ? 0 : 1))"

  caddy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${LACRE_PUBLIC_URL:?} --to lacre:4151
    ports: ['80:80', '443:443']
    volumes:
      - caddy:/data

networks:
  default:
    ipam:
      config:
        - subnet: 172.31.51.0/24

volumes:
  data:
  backups:
  caddy:
