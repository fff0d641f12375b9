name: media-control

services:
  companion:
    build:
      context: ..
      dockerfile: companion/Dockerfile
    restart: unless-stopped
    # Lets an update in progress finish.
    stop_grace_period: 2m
    environment:
      COMPANION_URL: ${COMPANION_URL:?Set it to the address that phones use, such as https://192.168.1.20:9470}
    group_add:
      - ${DOCKER_GID:?Set it to the group id of /var/run/docker.sock}
    ports:
      - '9470:9470'
      # Webhooks for alerts.
      - '9471:9471'
    volumes:
      - /var/run/docker.sock:/var/run/docker.sock
      - data:/data
    read_only: true
    cap_drop:
      - ALL
    security_opt:
      - no-new-privileges:true

volumes:
  data:
